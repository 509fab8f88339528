import { mediaStore } from '../../functions/src/integrations/company-integrations';
import { requireMediaStore } from '../../functions/src/integrations/require-media-store';
import { describeMediaStoreContract } from './contract';

describeMediaStoreContract("the company's media store", requireMediaStore(mediaStore));
