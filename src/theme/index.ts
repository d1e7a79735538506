export * from './themeContext';
export * from './tokens';
