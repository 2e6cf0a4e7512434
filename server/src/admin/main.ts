import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  EXPENSE_STATUSES,
  MAX_NAME_LENGTH,
  USER_ROLES,
  usernameSchema,
} from '@kilopost/domain';
import { Command, Option } from 'commander';
import { z } from 'zod';
import {
  createUser,
  disableUser,
  enableUser,
  listUsers,
  resetPassword,
  updateUser,
} from './account-commands';
import { createAction, createOptionParser } from './commander-adapters';
import { exportExpenses } from './expense-export';

const parseUsername = createOptionParser(usernameSchema);
const parseFullName = createOptionParser(createRequiredTextSchema(MAX_NAME_LENGTH));
const parseVehiclePlate = createOptionParser(createTextSchema(MAX_NAME_LENGTH));
const parseEmail = createOptionParser(
  z
    .string()
    .trim()
    .pipe(z.email().or(z.literal(''))),
);
const parseDate = createOptionParser(z.iso.date('Expected YYYY-MM-DD').pipe(dateSchema));
const parseOutputFile = createOptionParser(z.string().regex(/\.xlsx$/i, 'Expected an .xlsx file'));

const program = new Command('npm run admin --').description(
  'Manage Kilopost accounts and export expenses. Reads DATABASE_URL from the environment or .env.',
);

function addAccountCommand(name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .requiredOption('--username <username>', 'sign-in name; case is ignored', parseUsername);
}

function addProfileOptions(command: Command, { isNewAccount }: { isNewAccount: boolean }): Command {
  const fullName = new Option('--full-name <name>', 'name shown in the app').argParser(
    parseFullName,
  );
  const role = new Option('--role <role>', 'what the user may do').choices(USER_ROLES);
  return command
    .addOption(fullName.makeOptionMandatory(isNewAccount))
    .addOption(role.makeOptionMandatory(isNewAccount))
    .option('--email <address>', 'receives password reset codes; "" for none', parseEmail)
    .option('--vehicle-plate <plate>', 'plate of the vehicle; "" for none', parseVehiclePlate);
}

const createCommand = addAccountCommand(
  'create-user',
  'create an account with a temporary password',
);
addProfileOptions(createCommand, { isNewAccount: true }).action(createAction(createUser));

const updateCommand = addAccountCommand('update-user', 'change the given fields of an account');
addProfileOptions(updateCommand, { isNewAccount: false }).action(createAction(updateUser));

addAccountCommand('disable-user', 'block an account at once').action(createAction(disableUser));
addAccountCommand('enable-user', 'unblock an account').action(createAction(enableUser));
addAccountCommand('reset-password', 'set a temporary password').action(createAction(resetPassword));

program.command('list-users').description('list all accounts').action(createAction(listUsers));

program
  .command('export-expenses')
  .description('write expenses and their totals to a spreadsheet')
  .requiredOption('--start-date <YYYY-MM-DD>', 'first day, in Vietnam time', parseDate)
  .requiredOption('--end-date <YYYY-MM-DD>', 'last day, inclusive', parseDate)
  .requiredOption('--output-file <file.xlsx>', 'replaced if it exists', parseOutputFile)
  .addOption(new Option('--status <status>', 'only this status').choices(EXPENSE_STATUSES))
  .option('--username <username>', 'only this driver', parseUsername)
  .action(createAction(exportExpenses));

program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
