const fs = require('node:fs');
const path = require('node:path');
const { strToU8, zipSync } = require('fflate');

const SOURCE_DIRECTORY = path.join(__dirname, '../../src/i18n');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/languages');
/** A fixed date keeps the asset's hash unchanged while its text is unchanged. */
const ENTRY_DATE = '2000-01-01T12:00';

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8'));
}

/** Writes one asset for each language. Imported as JSON, the texts would all be in the bytecode. */
function packLanguages() {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const fileName of fs.readdirSync(path.join(SOURCE_DIRECTORY, 'guide'))) {
    const language = path.basename(fileName, '.json');
    const pack = {
      language,
      messages: readJson(`locales/${fileName}`),
      guide: readJson(`guide/${fileName}`),
    };
    const archive = zipSync({ 'pack.json': strToU8(JSON.stringify(pack)) }, { mtime: ENTRY_DATE });
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${language}.zip`), archive);
  }
}

module.exports = { packLanguages };
