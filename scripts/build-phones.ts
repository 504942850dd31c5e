import { buildPhones } from './support/phone-bundles';

/** The Android size in docs/performance.md, plus 5 %. */
const BUDGET = 3_995_645;

for (const [platform, bytes] of Object.entries(buildPhones())) {
  const isOver = bytes > BUDGET;
  console.log(
    `${platform}: ${bytes} bytes of bytecode, ${isOver ? 'OVER' : 'within'} the budget of ${BUDGET}`,
  );
  if (isOver) process.exitCode = 1;
}
