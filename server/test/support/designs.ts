import { createDocument, createLayer, type Layer } from '@surimono/document';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './testServer';

const FRAME = { x: 0, y: 0, w: 100, h: 100 };

export function createTestDocument(layers: Layer[] = []) {
  return createDocument({ width: 1080, height: 1080, layers });
}

export function createTextDocument(text: string) {
  return createTestDocument([createLayer('text', { ...FRAME, id: 'text', text })]);
}

export function createImageDocument(imageRef: string, originalImageRef: string | null = null) {
  return createTestDocument([createLayer('image', { ...FRAME, imageRef, originalImageRef })]);
}

/** Sends `PUT /designs/:id` with defaults for the fields that are not given. */
export async function putDesign(owner: TestUser, fields: object = {}, id: string = randomUUID()) {
  const [format] = (await owner.get('/formats')).body;
  return owner.put(`/designs/${id}`, {
    formatId: format.id,
    title: 'Poster',
    documentJson: createTestDocument(),
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}
