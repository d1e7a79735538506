import {
  templateDetailSchema,
  templatePageSchema,
  templateSectionListSchema,
  type TemplateQuery,
} from '@surimono/contracts/templates';
import type { HttpClient } from './httpClient';

export function fetchTemplates(
  http: HttpClient,
  query: Partial<TemplateQuery>,
  signal: AbortSignal,
) {
  return http.requestJson('GET', '/templates', templatePageSchema, { query, signal });
}

export function fetchTemplateSections(http: HttpClient) {
  return http.requestJson('GET', '/templates/sections', templateSectionListSchema);
}

export function fetchTemplate(http: HttpClient, templateId: string) {
  return http.requestJson('GET', `/templates/${templateId}`, templateDetailSchema);
}
