export * from './csv-archive';
