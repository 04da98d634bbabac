// Gives an account the paid plan for a number of days from now. 0 days ends the plan.
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { emailSchema } from '@/domain/account/account';
import { findUserByEmail } from '../functions/src/identity/auth-users';
import { grantPlan } from '../functions/src/billing/entitlements';
import { createOperatorContext } from './operator-context';
import { runMain } from './run-main';

const USAGE = 'Usage: npm run grant:plan -- <email> <day_count from 0 to 9999>';

const argumentsSchema = z.tuple([
  emailSchema,
  z
    .string()
    .regex(/^\d{1,4}$/)
    .transform(Number),
]);

runMain(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!parsedArguments) {
    throw new Error(USAGE);
  }
  const [email, dayCount] = parsedArguments;
  const context = createOperatorContext();
  const user = await findUserByEmail(context.auth, email);
  if (!user?.emailVerified) {
    throw new Error(`no account has email=${email}; its owner must sign in once first`);
  }
  const planExpiresAt = context.clock.now() + dayCount * millisecondsInDay;
  await grantPlan(context, user.uid, planExpiresAt);
  console.log(`${email} has plan=pro until ${new Date(planExpiresAt).toISOString()}`);
});
