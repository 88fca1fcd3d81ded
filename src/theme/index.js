export * from './avatar_colors';
export * from './breakpoints';
export * from './theme_context';
export * from './tokens';
export * from './typography';
