import { renderTemplatePreview } from '../../modules/templates/jobs';
import type { AreaJobs } from '../area';

export interface CatalogJobPayloads {
  renderTemplatePreview: { templateId: string };
}

export const catalogJobs: AreaJobs<CatalogJobPayloads> = { handlers: { renderTemplatePreview } };
