// The desktop page and the app in its frame share this state through localStorage.

const COMMAND_KEY = 'preview.command';

export function isSwitchOn(switchName) {
  return localStorage.getItem(`preview.${switchName}`) === 'true';
}

export function setSwitch(switchName, isOn) {
  localStorage.setItem(`preview.${switchName}`, String(isOn));
}

/** The app runs the command of dev/commands.js at its next start. */
export function queueCommand(name, parameter) {
  localStorage.setItem(COMMAND_KEY, JSON.stringify({ name, parameter }));
}

export function takeQueuedCommand() {
  const command = JSON.parse(localStorage.getItem(COMMAND_KEY));
  localStorage.removeItem(COMMAND_KEY);
  return command;
}
