// Usage: npm run content:oldest [-- rowCount]
const { readContentFiles } = require('./readContentFiles');

const DEFAULT_ROW_COUNT = 30;

readContentFiles()
  .moduleFiles.flatMap(file => file.terms)
  .filter(term => term.verifiedMonth)
  .sort((first, second) =>
    first.verifiedMonth.localeCompare(second.verifiedMonth),
  )
  .slice(0, Number(process.argv[2] ?? DEFAULT_ROW_COUNT))
  .forEach(({ verifiedMonth, moduleId, id }) =>
    console.log(`${verifiedMonth}  content/modules/${moduleId}.json  ${id}`),
  );
