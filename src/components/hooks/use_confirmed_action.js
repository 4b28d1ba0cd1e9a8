import {useStore} from './store_context';

// Returns runIfConfirmed(dialogOptions, task), for a destructive task. It shows the task's error.
export function useConfirmedAction() {
  const {feedback} = useStore();

  return async function runIfConfirmed(dialogOptions, task) {
    if (
      await feedback.requestConfirmation({
        isDestructive: true,
        ...dialogOptions,
      })
    ) {
      await feedback.runReportingErrors(task);
    }
  };
}
