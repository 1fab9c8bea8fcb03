// A receive-only Socket.IO 5 client for the WebSocket transport of Engine.IO 4.
// Protocol: https://socket.io/docs/v4/socket-io-protocol/

const OPEN_PACKET = '0';
const PING_PACKET = '2';
const PONG_PACKET = '3';
const CONNECT_PACKET = '40';
const EVENT_PACKET = '42';
const HANDSHAKE_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 5_000;

/** Connects to `path`, and reconnects whenever the socket closes or misses a heartbeat. */
export function connectSocket(path, listeners) {
  const origin = location.origin.replace(/^http/, 'ws');
  const socket = new WebSocket(`${origin}${path}/?EIO=4&transport=websocket`);
  let heartbeatTimeoutMs = HANDSHAKE_TIMEOUT_MS;
  let heartbeatTimer = setTimeout(scheduleReconnect, heartbeatTimeoutMs);

  function scheduleReconnect() {
    clearTimeout(heartbeatTimer);
    socket.onclose = null;
    socket.close();
    listeners.onDisconnect();
    setTimeout(() => connectSocket(path, listeners), RECONNECT_DELAY_MS);
  }

  socket.onclose = scheduleReconnect;
  socket.onmessage = ({ data: packet }) => {
    if (packet.startsWith(OPEN_PACKET)) {
      const { pingInterval, pingTimeout } = JSON.parse(packet.slice(OPEN_PACKET.length));
      heartbeatTimeoutMs = pingInterval + pingTimeout;
      socket.send(CONNECT_PACKET);
    } else if (packet === PING_PACKET) {
      socket.send(PONG_PACKET);
      listeners.onHeartbeat();
    } else if (packet.startsWith(CONNECT_PACKET)) {
      listeners.onConnect();
    } else if (packet.startsWith(EVENT_PACKET)) {
      listeners.onEvent();
    }
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(scheduleReconnect, heartbeatTimeoutMs);
  };
}
