const {createHash} = require('node:crypto');
const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');

const folder = path.join(__dirname, '../domain');
const hash = createHash('sha256');
for (const file of readdirSync(folder, {recursive: true}).sort()) {
  if (/(?<!\.test)\.ts$/.test(file)) {
    hash.update(readFileSync(path.join(folder, file)));
  }
}

/** Written into each bundle, so that the app knows when replies may have changed shape. */
module.exports = hash.digest('hex');
