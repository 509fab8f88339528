import { mediaSizeSchema, uploadQuerySchema, type MediaRefusal } from '@glazeday/domain/api/media';
import { idSchema } from '@glazeday/domain/fields';
import type { MediaStore } from '@glazeday/domain/media-store';
import type { Response } from 'express';
import { onRequest, type HttpsOptions, type Request } from 'firebase-functions/https';
import { z } from 'zod';
import type { Integrations } from '../../integrations/integrations';
import { authenticateCaller } from './caller';
import { downloadMedia } from './download';
import { MediaRefusalError, parseParameters } from './errors';
import { uploadMedia } from './upload';

const OPTIONS: HttpsOptions = {
  // Any origin is safe, because access needs a bearer token and never a cookie.
  cors: true,
  // The runtime buffers each body, of up to 32 MB, before the handler runs.
  memory: '1GiB',
  concurrency: 16,
  timeoutSeconds: 300,
};

const routeSchema = z.object({ method: z.enum(['GET', 'PUT']), id: idSchema });
const downloadQuerySchema = z.object({ size: mediaSizeSchema.default('original') });

async function handleRequest(mediaStore: MediaStore, request: Request, response: Response) {
  const caller = await authenticateCaller(request.get('authorization'));
  const route = { method: request.method, id: request.path.split('/').at(-1) };
  const { method, id } = parseParameters(routeSchema, route);

  if (method === 'GET') {
    const { size } = parseParameters(downloadQuerySchema, request.query);
    const file = await downloadMedia(mediaStore, { id, size, caller });
    // Phones keep `no-store`, because the wipe does not reach the system's HTTP cache.
    if (caller.role === 'office') response.set('Cache-Control', 'private, max-age=3600');
    response.vary('Authorization').type(file.contentType).end(file.bytes);
    return;
  }

  if (caller.role !== 'installer') {
    throw new MediaRefusalError('forbidden', 'Only an active device may upload');
  }
  const query = parseParameters(uploadQuerySchema, request.query);
  const bytes = request.rawBody ?? new Uint8Array();
  response.json(await uploadMedia(mediaStore, { ...query, id, device: caller.device, bytes }));
}

export function createMediaFunctions({ mediaStore }: Integrations) {
  return {
    media: onRequest(OPTIONS, async (request, response) => {
      response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
      try {
        await handleRequest(mediaStore, request, response);
      } catch (error) {
        if (!(error instanceof MediaRefusalError)) throw error;
        const refusal: MediaRefusal = { reason: error.reason, message: error.message };
        response.status(error.httpStatus).json(refusal);
      }
    }),
  };
}
