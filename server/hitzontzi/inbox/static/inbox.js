import { connectSocket } from './socket.js';

const connectionStatus = document.querySelector('#connection-status');
let isRefreshing = false;
let isStale = false;

function showConnectionStatus(isLive) {
  connectionStatus.textContent = isLive ? 'Live' : 'Reconnecting…';
  connectionStatus.classList.toggle('live', isLive);
}

/** Leaves unchanged children in the document, which preserves focus, selection and scrolling. */
function replaceChangedChildren(parent, newChildren) {
  for (const child of [...parent.children]) {
    if (!newChildren.some((newChild) => newChild.isEqualNode(child))) child.remove();
  }
  newChildren.forEach((newChild, index) => {
    const child = parent.children.item(index);
    if (!newChild.isEqualNode(child)) parent.insertBefore(newChild, child);
  });
}

async function loadList() {
  const response = await fetch(location.href);
  if (response.redirected) {
    // The session has ended, and the redirect leads to the sign-in form.
    location.assign(response.url);
  } else if (response.ok) {
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    document.title = page.title;
    replaceChangedChildren(document.querySelector('main'), [...page.querySelectorAll('main > *')]);
  }
}

/** Loads the list with one request at a time, and once more if it changed during a request. */
async function refreshList() {
  isStale = true;
  if (isRefreshing) return;
  isRefreshing = true;
  while (isStale) {
    isStale = false;
    await loadList().catch((error) => console.warn('The list request failed.', error));
  }
  isRefreshing = false;
}

document.querySelector('#action-form').addEventListener('submit', (event) => {
  const { confirmation } = event.submitter.dataset;
  if (confirmation && !confirm(confirmation)) event.preventDefault();
});

connectSocket(connectionStatus.dataset.socketPath, {
  onEvent: refreshList,
  // Events from other server processes are lost while Redis is unavailable.
  onHeartbeat: refreshList,
  onConnect() {
    showConnectionStatus(true);
    refreshList();
  },
  // Called after each failed attempt, so the page polls while it has no socket.
  onDisconnect() {
    showConnectionStatus(false);
    refreshList();
  },
});
