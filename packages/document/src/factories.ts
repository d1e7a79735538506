import { v4 as createUuid } from 'uuid';
import {
  CURRENT_SCHEMA_VERSION,
  documentSchema,
  type DesignDocument,
  type DesignDocumentInput,
} from './schema/document';
import { layerSchema, type Layer, type LayerInput, type LayerType } from './schema/layer';

export type LayerFields<Type extends LayerType> = Omit<
  Extract<LayerInput, { type: Type }>,
  'type' | 'id'
> & { id?: string };

/** Creates a validated layer, with defaults for omitted fields and a random id. */
export function createLayer<Type extends LayerType>(
  type: Type,
  fields: LayerFields<Type>,
): Extract<Layer, { type: Type }> {
  return layerSchema.parse({ ...fields, type, id: fields.id ?? createUuid() }) as Extract<
    Layer,
    { type: Type }
  >;
}

/** Creates a validated document, empty and transparent by default. */
export function createDocument(
  fields: Pick<DesignDocumentInput, 'width' | 'height'> & Partial<DesignDocumentInput>,
): DesignDocument {
  return documentSchema.parse({ schemaVersion: CURRENT_SCHEMA_VERSION, layers: [], ...fields });
}
