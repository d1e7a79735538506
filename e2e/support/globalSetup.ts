import { startTestStack } from '@surimono/dev/testStack';

export default async function startSharedStack() {
  const stack = await startTestStack();
  process.env.TEST_STACK = JSON.stringify(stack);
  return stack.stop;
}
