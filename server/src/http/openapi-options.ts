import type { SwaggerOptions } from '@fastify/swagger';
import { errorResponseSchema, orderSchema, sessionSchema, userSchema } from '@kilopost/domain';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

/** The schemas that the document defines once and refers to by name. */
const schemaRegistry = z
  .registry<{ id?: string }>()
  .add(orderSchema, { id: 'Order' })
  .add(userSchema, { id: 'User' })
  .add(sessionSchema, { id: 'Session' })
  .add(errorResponseSchema, { id: 'Error' });

export const OPENAPI_OPTIONS: SwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Kilopost API', version: '1.0.0' },
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
    security: [{ accessToken: [] }],
  },
  transform: createJsonSchemaTransform({ schemaRegistry }),
  transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
};
