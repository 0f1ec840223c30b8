// Temporary: joins the per-feature fragments while features are built in parallel.
const fs = require('node:fs');
const read = extension => fs.readdirSync(__dirname).filter(name => name.endsWith(extension)).sort().map(name => fs.readFileSync(`${__dirname}/${name}`, 'utf8'));
fs.writeFileSync(`${__dirname}/../firestore.rules`, `rules_version = '2';\n\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${read('.rules').join('\n')}  }\n}\n`);
const indexes = [];
const fieldOverrides = [];
for (const line of read('.indexes').join('\n').split('\n').filter(text => text.trim() && !text.startsWith('#'))) {
  const [first, ...rest] = line.trim().split(/\s+/);
  if (first === 'ttl' || first === 'exempt') {
    rest.slice(1).forEach(fieldPath => fieldOverrides.push({ collectionGroup: rest[0], fieldPath, ...(first === 'ttl' && { ttl: true }), indexes: [] }));
  } else {
    indexes.push({ collectionGroup: first, queryScope: 'COLLECTION', fields: rest.map(name => name[0] === '*' ? { fieldPath: name.slice(1), arrayConfig: 'CONTAINS' } : { fieldPath: name.replace('-', ''), order: name[0] === '-' ? 'DESCENDING' : 'ASCENDING' }) });
  }
}
fs.writeFileSync(`${__dirname}/../firestore.indexes.json`, JSON.stringify({ indexes, fieldOverrides }));
