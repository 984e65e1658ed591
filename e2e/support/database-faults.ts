/** Makes every call to SQLite fail. Gives a function that ends the fault. */
export async function breakDatabase(page) {
  const send = await page.evaluateHandle(() => Worker.prototype.postMessage);
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('disk I/O error');
    };
  });
  return () => send.evaluate((real) => void (Worker.prototype.postMessage = real));
}

/** The app's next write also marks the database as a later release's. */
export function upgradeOnNextWrite(page) {
  return page.evaluate(() => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source === 'COMMIT') message.data.source = 'PRAGMA user_version = 999; COMMIT';
      send.call(this, message);
    };
  });
}

function holdCalls() {
  const send = Worker.prototype.postMessage;
  const held = [];
  Worker.prototype.postMessage = function (message) {
    held.push(() => send.call(this, message));
  };
  window.resumeDatabase = () => {
    Worker.prototype.postMessage = send;
    for (const call of held) call();
  };
}

const resumer = (page) => () => page.evaluate(() => window.resumeDatabase());

/** Holds back every call to SQLite, as a slow device would. Gives a function that lets them through. */
export async function stallDatabase(page) {
  await page.evaluate(holdCalls);
  return resumer(page);
}

/** Launches the app as far as its first call to SQLite. Gives a function that lets it go on. */
export async function launchStalled(page) {
  // The script stays with the page, and only this launch is to stall.
  await page.evaluate(() => (sessionStorage.stall = true));
  await page.addInitScript(`if (sessionStorage.stall) { delete sessionStorage.stall; (${holdCalls})(); }`);
  await Promise.all([page.waitForEvent('worker'), page.goto(new URL('/', page.url()).href)]);
  return resumer(page);
}
