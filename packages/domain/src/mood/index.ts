export * from './editable-days';
export * from './mood-entry';
export * from './mood-tag';
export * from './tag-input';
export * from './tag-usage';
