// Stands in for the phone's network layer: it sends the app's requests, with React Native's FormData, to a real server.
const fs = require('node:fs');
const PhoneFormData = require('react-native/Libraries/Network/FormData').default;

function toWire(body) {
  if (!(body instanceof PhoneFormData)) return body;
  const form = new FormData();
  for (const { fieldName, uri, name, type } of body.getParts())
    form.append(fieldName, new Blob([fs.readFileSync(uri)], { type }), name);
  return form;
}

const underWay = new Map();

/** Cuts what a closed app had under way, so that no answer or time limit outlives its test. */
exports.dropRequests = async () => {
  for (const request of underWay.keys()) request.abort();
  await Promise.all(underWay.values());
};

class Request extends EventTarget {
  headers = {};
  connection = new AbortController();
  open(method, url) {
    Object.assign(this, { method, path: url.replace(/^https?:\/\/[^/]+/, '') });
  }
  setRequestHeader(name, value) {
    this.headers[name] = value;
  }
  getAllResponseHeaders() {
    return [...this.answer.headers].map(pair => pair.join(': ')).join('\r\n');
  }
  getResponseHeader(name) {
    return this.answer.headers.get(name);
  }
  abort() {
    this.connection.abort();
  }
  send(body) {
    underWay.set(
      this,
      this.exchange(body).finally(() => underWay.delete(this)),
    );
  }
  async exchange(body) {
    try {
      this.answer = await fetch(global.reachableServer + this.path, {
        method: this.method,
        headers: this.headers,
        body: toWire(body),
        signal: this.connection.signal,
      });
      Object.assign(this, { responseText: await this.answer.text(), status: this.answer.status });
    } catch {
      this.status = 0;
    }
    this.readyState = 4;
    this.dispatchEvent(new Event('readystatechange'));
  }
}

// superagent keeps the `window` that it finds when it loads. Test code goes on using Node's own FormData.
const { window } = global;
global.window = { XMLHttpRequest: Request, FormData: PhoneFormData };
require('superagent');
global.window = window;
