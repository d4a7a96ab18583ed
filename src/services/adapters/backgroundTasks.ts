import type { NativeMusicModule } from '../../../modules/splitbeat-music';
import type { BackgroundTasks } from '../services';

export function createBackgroundTasks(
  nativeModule: Pick<
    NativeMusicModule,
    'beginBackgroundTask' | 'endBackgroundTask'
  >,
): BackgroundTasks {
  return {
    async runTask(name, operation) {
      // `operation` starts in the caller's turn, and does not wait for the task.
      const taskId = nativeModule.beginBackgroundTask(name);
      try {
        return await operation();
      } finally {
        void taskId.then(id => nativeModule.endBackgroundTask(id));
      }
    },
  };
}
