export const consoleErrorReporter = {
  reportError: (error) => console.error(error),
  reportFailedCall: ({ functionName, code }) => console.info(`${functionName} failed with ${code}`)
};
