import { parseRefusal } from '@glazeday/domain/api/errors';
import { STARTER_RULES } from '@glazeday/domain/starter-rules';
import type { StepRule } from '@glazeday/domain/step-rules';
import pLimit from 'p-limit';
import { signInDispatcher } from '../../dev/environment/dispatcher';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { seedCompany } from '../support/seed';
import type { RuleVersion } from './types';

const MAX_COMMAND_ATTEMPTS = 3;

export type Office = Awaited<ReturnType<typeof openOffice>>;

/** The one office of all days that run in parallel, so a rule change affects each of them. */
export async function openOffice() {
  await seedCompany();
  const dispatcher = await signInDispatcher(TEST_PORTS);
  const ruleVersions: RuleVersion[] = [
    { rules: STARTER_RULES, validFrom: 0, validUntil: Infinity },
  ];
  const runExclusively = pLimit(1);

  /** Submits again after a server error, as a dispatcher would. A refusal is thrown at once. */
  async function runCommand(command, input, attempt = 1) {
    try {
      return await dispatcher.runCommand(command, input);
    } catch (error) {
      if (parseRefusal(error) || attempt === MAX_COMMAND_ATTEMPTS) throw error;
      return runCommand(command, input, attempt + 1);
    }
  }

  function saveRules(rules: StepRule[]) {
    return runExclusively(async () => {
      const previousVersion = ruleVersions.at(-1);
      ruleVersions.push({ rules, validFrom: Date.now(), validUntil: Infinity });
      await runCommand('saveStepRules', { rules });
      previousVersion.validUntil = Date.now();
    });
  }

  return { ruleVersions, runCommand, saveRules };
}
