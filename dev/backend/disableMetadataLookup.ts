// The Functions emulator sets K_SERVICE, which makes the Admin SDK contact the cloud metadata
// server when it enqueues a task.
delete process.env.K_SERVICE;

export {};
