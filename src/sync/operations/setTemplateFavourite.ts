import { templateSchema } from '@surimono/contracts/templates';
import { z } from 'zod';
import { defineOperation } from './defineOperation';

export const setTemplateFavourite = defineOperation({
  kind: 'setTemplateFavourite',
  payloadSchema: z.object({ template: templateSchema, isFavourite: z.boolean() }),
  async sendRequest(payload, { http }) {
    await http.sendRequest(
      payload.isFavourite ? 'PUT' : 'DELETE',
      `/favourites/${payload.template.id}`,
    );
    return payload;
  },
});
