import { parseModelSettings } from '../apps/functions/src/model/model-settings';
import { createOpenAiModel } from '../apps/functions/src/model/openai-model';
import { buildCaseSet } from './case-set';
import { isFitToDeploy } from './metrics.rules';
import { formatReport } from './report';
import { runCases } from './run-cases';

const EXIT_CODES = { fit: 0, notFit: 1, notEvaluated: 2 };

async function runEval(): Promise<void> {
  const settings = parseModelSettings(process.env);
  const cases = buildCaseSet();
  console.log(`Evaluating ${settings.modelName} on ${cases.length} model-labelled turns\n`);
  const results = await runCases(createOpenAiModel(settings), cases);
  console.log(formatReport(results));
  process.exitCode = isFitToDeploy(results) ? EXIT_CODES.fit : EXIT_CODES.notFit;
}

runEval().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = EXIT_CODES.notEvaluated;
});
