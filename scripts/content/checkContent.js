// Usage: npm run content:check [-- moduleId ...]
const { CONTENT_CHECKS, calculateStrategyScore } = require('./contentChecks');
const { readContentFiles } = require('./readContentFiles');

const moduleIds = process.argv.slice(2);
const content = readContentFiles();
const isSelected = text =>
  moduleIds.length === 0 || moduleIds.some(id => text.includes(`/${id}.json`));

for (const { module, terms, questions, pairs } of content.moduleFiles) {
  if (isSelected(`/${module.id}.json`)) {
    const [longest, shortest] = [Math.max, Math.min].map(selectLength =>
      calculateStrategyScore(questions, selectLength).toFixed(2),
    );
    console.log(
      `${module.id}: ${terms.length} terms, ${questions.length} questions, ${pairs.length} pairs; ` +
        `longest option scores ${longest}, shortest ${shortest}`,
    );
  }
}

const violations = Object.values(CONTENT_CHECKS)
  .flatMap(runCheck => runCheck(content))
  .filter(isSelected);
violations.forEach(message => console.error(message));
console.log(`${violations.length} violations`);
process.exitCode = violations.length === 0 ? 0 : 1;
