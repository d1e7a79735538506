import type { Page } from '@playwright/test';

export const INK = '#141316';
export const CANVAS_CENTER = { x: 540, y: 540 };

/** Two 200 px characters at the center of a square post. Solid squares make pixel checks exact. */
export const createText = (fields = {}) =>
  ({
    id: 'text',
    type: 'text',
    text: '■■',
    x: 340,
    y: 410,
    w: 400,
    h: 260,
    fontSize: 200,
    ...fields,
  }) as const;

export const FIRST_CHARACTER_CENTER = { x: 440, y: 540 };

export const getTextInput = (page: Page) => page.getByRole('textbox', { name: 'Your text' });
