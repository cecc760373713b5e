import { onlineManager } from '@tanstack/react-query';

interface SendQueue {
  setOnline(isOnline: boolean): void;
  close(): void;
}

/** Reports the connection state to a queue once it has opened. Returns the function to close it. */
export function runQueue(opening: Promise<SendQueue>): () => void {
  function setOnline(isOnline: boolean): void {
    opening.then((queue) => queue.setOnline(isOnline)).catch(console.error);
  }
  setOnline(onlineManager.isOnline());
  const unsubscribe = onlineManager.subscribe(setOnline);

  return () => {
    unsubscribe();
    opening.then((queue) => queue.close()).catch(console.error);
  };
}
