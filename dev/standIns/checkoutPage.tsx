import {renderToStaticMarkup} from 'react-dom/server';
import {formatPesos} from '../../domain/money';
import type {LedgerEntry} from './gateway';

const BRANDS = {
  gcash: {name: 'GCash', colour: '#0057d8'},
  grabpay: {name: 'GrabPay', colour: '#00743a'},
  card: {name: 'Debit or credit card', colour: '#3b3f72'},
};

const STYLE = `
  * { box-sizing: border-box; margin: 0 }
  body { min-height: 100vh; display: grid; place-items: center; padding: 16px; background: #eef1f6;
    color: #1a202c; font: 16px/1.45 system-ui, sans-serif }
  main { width: 100%; max-width: 380px; overflow: hidden; border-radius: 20px; background: #fff;
    box-shadow: 0 12px 32px #1a202c1f }
  header { padding: 24px; background: var(--brand); color: #fff }
  h1 { margin: 4px 0; font-size: 36px }
  form { display: grid; gap: 12px; padding: 24px }
  form p { color: #566378; font-size: 14px }
  button, a { display: grid; place-items: center; min-height: 52px; border: 0; border-radius: 14px;
    background: #edf2f7; color: inherit; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer }
  button[value=pay] { background: var(--brand); color: #fff }
  a { background: none; color: var(--brand) }`;

/** The page that a customer pays on. It stands for the gateway's, so it doesn't look like the app. */
export function checkoutPage({method, amount, description, state, returnUrl}: LedgerEntry): string {
  const {name, colour} = BRANDS[method];
  const page = (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Practice gateway</title>
        <link rel="icon" href="data:," />
        <style>{`:root { --brand: ${colour} } ${STYLE}`}</style>
      </head>
      <body>
        <main>
          <header>
            <p>{name} · to Ginhawa</p>
            <h1>{formatPesos(amount)}</h1>
            <p>{description}</p>
          </header>
          <form method="post">
            {state === 'open' ? (
              <>
                <p>This is a practice gateway. No real money moves.</p>
                <button name="decision" value="pay">
                  Pay
                </button>
                <button name="decision" value="decline">
                  Decline
                </button>
              </>
            ) : (
              <p>This payment page is closed.</p>
            )}
            <a href={returnUrl}>Back</a>
          </form>
        </main>
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
