import { z } from 'zod';
import { emailSchema } from '../modules/users/schemas.js';
import { setUserRole } from '../modules/users/service.js';
import { userRole } from '../modules/users/tables.js';
import { runProgram } from '../runProgram.js';
import { runWithDatabase } from './runWithDatabase.js';

const argumentsSchema = z.tuple([emailSchema, z.enum(userRole.enumValues)]);

await runProgram(async () => {
  const { data: commandArguments } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments) {
    throw new Error('Usage: npm run set:role -- EMAIL moderator|user');
  }
  const [email, role] = commandArguments;
  await runWithDatabase((database) => setUserRole(database, email, role));
  console.log(`${email} now has the role ${role}.`);
});
