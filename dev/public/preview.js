import { isSwitchOn, queueCommand, setSwitch } from './previewState.js';

async function loadApp() {
  const { bundlePath } = await (await fetch('/preview/config.json')).json();
  document.body.append(
    Object.assign(document.createElement('script'), { src: bundlePath }),
  );
}

function showDesktopPage() {
  document
    .querySelector('#root')
    .append(document.querySelector('#desktop').content);
  const frame = document.querySelector('iframe');
  for (const checkbox of document.querySelectorAll('.switches input')) {
    checkbox.checked = isSwitchOn(checkbox.name);
    checkbox.addEventListener('change', () =>
      setSwitch(checkbox.name, checkbox.checked),
    );
  }
  for (const button of document.querySelectorAll('.switches button')) {
    button.addEventListener('click', () => {
      queueCommand(button.name);
      frame.contentWindow.location.reload();
    });
  }
}

const isDesktopWindow = matchMedia(
  '(min-width: 700px) and (min-height: 500px)',
).matches;
if (isDesktopWindow && !new URLSearchParams(location.search).has('frameless')) {
  showDesktopPage();
} else {
  loadApp();
}
