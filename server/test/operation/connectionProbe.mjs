// Preloaded into a server process. Prints the destination of each socket it opens.
import { Socket } from 'node:net';

const { connect } = Socket.prototype;

Socket.prototype.connect = function connectAndLog(...parameters) {
  const [target] = parameters.flat();
  console.log(`connect ${target.path ?? target.port ?? target}`);
  return connect.apply(this, parameters);
};
