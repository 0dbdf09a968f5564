// Prints the phone's QR code and starts Expo, which prints none in its headless, offline mode.
const { spawnSync } = require('node:child_process');
const { networkInterfaces } = require('node:os');
const { parseArgs } = require('node:util');
const qrCode = require('qrcode-terminal');

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    localhost: { type: 'boolean', default: false },
  },
  strict: false,
});

/** @returns {string | undefined} The address at which a phone can reach this computer. */
function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address;
}

const lanAddress = options.localhost ? undefined : findLanAddress();
if (lanAddress) {
  const phoneUrl = `exp://${lanAddress}:${options.port}`;
  qrCode.generate(phoneUrl, { small: true });
  console.log(`Android: scan the code to open ${phoneUrl} in Expo Go`);
  console.log('iPhone:  Expo Go requires a sign-in, so use `npm run dev:iphone`');
}
console.log(`Browser: http://localhost:${options.port}`);
console.log(`Demo:    http://localhost:${options.port}/?demo\n`);

const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)];
process.exitCode = spawnSync(process.execPath, expoArguments, { stdio: 'inherit' }).status;
