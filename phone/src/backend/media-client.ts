import {
  mediaRefusalSchema,
  permanentMediaRefusalSchema,
  uploadResponseSchema,
} from '@glazeday/domain/api/media';
import type { User } from 'firebase/auth';
import { BackendError, type SignedInClient } from './backend';

type MediaClient = Pick<SignedInClient, 'uploadFile' | 'downloadFile'>;

function throwNetworkError(cause: unknown): never {
  throw new BackendError('network', 'The media function is unreachable', { cause });
}

/** Resolves to null for a body that is not JSON, such as the page of a captive portal. */
function readJson(response: Response): Promise<unknown> {
  return response.json().catch(() => null);
}

function createResponseError(status: number, body: unknown): BackendError {
  const reason = mediaRefusalSchema.safeParse(body).data?.reason;
  const message = `Media request failed with status ${status} (${reason ?? 'no reason'})`;
  if (reason === 'unauthenticated' || reason === 'forbidden') {
    return new BackendError('sign_in', message);
  }
  const isFromServer = reason !== undefined || status >= 500;
  return new BackendError(isFromServer ? 'server' : 'network', message);
}

export function createMediaClient(mediaUrl: string, user: User): MediaClient {
  return {
    async uploadFile({ id, query, bytes }, signal) {
      const parameters = new URLSearchParams({ ...query, visit: String(query.visit) });
      const response = await fetch(`${mediaUrl}/${id}?${parameters.toString()}`, {
        method: 'PUT',
        headers: {
          authorization: `Bearer ${await user.getIdToken()}`,
          'content-type': query.kind === 'photo' ? 'image/jpeg' : 'image/png',
        },
        body: bytes,
        signal,
      }).catch(throwNetworkError);

      const body = await readJson(response);
      const receipt = uploadResponseSchema.safeParse(body).data;
      if (receipt) return receipt;

      const reason = mediaRefusalSchema.safeParse(body).data?.reason;
      const refusal = permanentMediaRefusalSchema.safeParse(reason).data;
      if (refusal) return { refusal };
      throw createResponseError(response.status, body);
    },

    async downloadFile(id, size, signal) {
      const response = await fetch(`${mediaUrl}/${id}?size=${size}`, {
        headers: { authorization: `Bearer ${await user.getIdToken()}` },
        signal,
      }).catch(throwNetworkError);

      const isImage = response.ok && response.headers.get('content-type')?.startsWith('image/');
      if (!isImage) throw createResponseError(response.status, await readJson(response));
      return new Uint8Array(await response.arrayBuffer().catch(throwNetworkError));
    },
  };
}
