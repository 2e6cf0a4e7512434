import multipart from '@fastify/multipart';
import {
  actionInputSchema,
  canAccessOrder,
  getMediaUrl,
  mediaMetadataSchema,
  mediaResponseSchema,
  toMediaAction,
} from '@kilopost/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { throwNotFound } from '../../http/api-error';
import {
  ACTION_RESPONSES,
  createOptionalParameterSchema,
  ERROR_RESPONSES,
  idParamsSchema,
  parseJsonField,
} from '../../http/route-schemas';
import type { ServerContext } from '../../server-context';
import { requireRole } from '../auth/require-role';
import { executeDriverAction } from '../orders/driver-actions.service';
import { decodeImage } from './decode-image';
import { IMAGE_SIZES } from './media-store';
import { findMedia } from './media.repository';
import { readMultipartBody } from './read-multipart-body';

const FORMAT_BY_KIND = { photo: 'jpeg', signature: 'png' } as const;
const IMAGE_CACHE_CONTROL = 'private, immutable, max-age=31536000';

const fileSchema = z.custom<Buffer>(Buffer.isBuffer, 'Invalid input: expected a file');

export const mediaRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  const requireDriver = requireRole(context, 'driver');
  await server.register(multipart);

  server.post('/media', {
    onRequest: requireDriver,
    preValidation: readMultipartBody,
    schema: {
      summary: 'Upload a photo or receipt (JPEG), or a signature (PNG)',
      consumes: ['multipart/form-data'],
      body: z.object({
        metadata: z.preprocess(parseJsonField, mediaMetadataSchema),
        file: fileSchema,
      }),
      response: { 200: mediaResponseSchema, ...ERROR_RESPONSES },
    },
    handler: async ({ user, body: { metadata, file } }) => {
      const image = await decodeImage(file, FORMAT_BY_KIND[metadata.kind]);
      const upload = { ...image, id: metadata.id };
      const response = await executeDriverAction(context, user, toMediaAction(metadata), upload);
      return { ...response, remoteUrl: getMediaUrl(metadata.id) };
    },
  });

  server.get('/media/:id', {
    onRequest: requireRole(context, 'driver', 'dispatcher'),
    schema: {
      summary: 'Download a photo or signature',
      produces: ['image/jpeg', 'image/png'],
      params: idParamsSchema,
      querystring: z.object({ size: createOptionalParameterSchema(z.enum(IMAGE_SIZES)) }),
      response: { 200: fileSchema },
    },
    handler: async ({ user, params, query }, reply) => {
      const media = await findMedia(context.database, params.id);
      if (!media || !canAccessOrder(user, media)) throwNotFound('media', params.id);

      const content = await context.mediaStore.readImage(media.fileName, query.size ?? 'original');
      if (!content) throwNotFound('the file of media', params.id);
      return reply
        .type(`image/${media.format}`)
        .header('cache-control', IMAGE_CACHE_CONTROL)
        .send(content);
    },
  });

  server.delete('/photos/:id', {
    onRequest: requireDriver,
    schema: {
      summary: 'Delete a photo of the current stop',
      params: idParamsSchema,
      querystring: actionInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, params, query }) =>
      executeDriverAction(context, user, { kind: 'deletePhoto', photoId: params.id, ...query }),
  });
};
