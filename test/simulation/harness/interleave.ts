/**
 * Runs `tasks` as coroutines: one runs at a time, until it awaits the `yieldControl` that it was
 * given. `schedule` picks which runs next, so a race has the same outcome in every replay.
 */
export async function runInterleaved(tasks, schedule) {
  const resumeCallbacks = [];
  let switchCount = 0;

  const waitUntilScheduled = () => new Promise((resume) => resumeCallbacks.push(resume));

  function resumeNextTask() {
    if (resumeCallbacks.length === 0) return;
    const index = schedule[switchCount % schedule.length] % resumeCallbacks.length;
    switchCount += 1;
    const [resume] = resumeCallbacks.splice(index, 1);
    resume();
  }

  function yieldControl() {
    const resumption = waitUntilScheduled();
    resumeNextTask();
    return resumption;
  }

  const completions = tasks.map((task) =>
    waitUntilScheduled()
      .then(() => task(yieldControl))
      .finally(resumeNextTask),
  );
  resumeNextTask();
  await Promise.all(completions);
}
