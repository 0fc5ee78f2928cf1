import {initializeApp} from 'firebase-admin/app';
import {parseArgs} from 'node:util';
import {LAUNCH_CATALOGUE} from '../domain/catalogue';
import {parseContact} from '../domain/contact';
import {contactText} from '../domain/model/contact';
import {createServer} from '../functions/src/server';
import {addLaunchCatalogue, inviteFirstStaff} from '../functions/src/staff/bootstrap';

const USAGE = `Usage: npm run bootstrap -- --project <Firebase project id> --staff <e-mail or mobile number>

Loads the launch catalogue and invites the first staff member. It overwrites nothing.
It acts with Google's Application Default Credentials.`;

async function bootstrap(): Promise<void> {
  const {project, staff, help} = parseArgs({
    options: {project: {type: 'string'}, staff: {type: 'string'}, help: {type: 'boolean'}},
  }).values;
  if (help) return console.log(USAGE);
  if (!project || !staff) throw new Error(USAGE);
  const contact = parseContact(staff);
  if (!contact)
    throw new Error(`"${staff}" is neither an e-mail address nor a Philippine mobile number.`);

  const server = createServer(initializeApp({projectId: project}), {
    clock: {now: async () => Date.now()},
  });
  const context = await server.context();

  const added = await addLaunchCatalogue(context);
  console.log(
    `Categories in ${project}: ${added} added, ${LAUNCH_CATALOGUE.length - added} left as they are.`,
  );

  const who = contactText(contact.value);
  const next = 'To join, open the app and sign in with a code sent there.';
  const outcomes = {
    invited: `${who} is invited as staff. ${next}`,
    waiting: `${who} is already invited. ${next}`,
    hasStaff:
      'The project already has staff, so nobody was invited. They invite others under Settings.',
  };
  console.log(outcomes[await inviteFirstStaff(context, contact)]);
}

bootstrap().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
