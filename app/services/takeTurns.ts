type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Jobs run in the order asked, so a late write can't undo a later wipe. */
export function takeTurns(): InTurn {
  let lastJob: Promise<unknown> = Promise.resolve();
  return job => {
    const result = lastJob.then(job, job);
    lastJob = result;
    return result;
  };
}
