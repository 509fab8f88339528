import { common } from './common';
import { account } from './account';
import { activation } from './activation';
import { jobs } from './jobs';
import { queue } from './queue';
import { root } from './root';
import { steps } from './steps';
import { photos } from './photos';
import { signature } from './signature';

export const en = {
  common,
  account,
  activation,
  jobs,
  queue,
  root,
  steps,
  photos,
  signature,
};
