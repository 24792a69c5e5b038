export * from './playlist-search';
