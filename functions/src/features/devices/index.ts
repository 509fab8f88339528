import {
  activationRequestSchema,
  deviceCheckRequestSchema,
  deviceCredentialsSchema,
} from '@glazeday/domain/api/device';
import { onCall } from 'firebase-functions/https';
import { parseInput } from '../../core/errors';
import { activateDevice } from './activate-device';
import { checkDevice } from './check-device';
import { getClientNetwork } from './client-network';
import { limitFailedAttempts } from './rate-limit';
import { requestDeletion } from './request-deletion';

export function createDeviceFunctions() {
  return {
    activateDevice: onCall(({ data, rawRequest }) => {
      const request = parseInput(activationRequestSchema, data);
      const clientNetwork = getClientNetwork(rawRequest.get('x-forwarded-for'));
      return limitFailedAttempts(clientNetwork, () => activateDevice(request));
    }),
    checkDevice: onCall(({ data }) => checkDevice(parseInput(deviceCheckRequestSchema, data))),
    requestDeletion: onCall(({ data }) =>
      requestDeletion(parseInput(deviceCredentialsSchema, data)),
    ),
  };
}
