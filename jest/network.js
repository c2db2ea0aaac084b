// Stands in for the phone's network layer: it sends the app's requests, with React Native's FormData, to a real server.
const fs = require('node:fs');
const { fileURLToPath } = require('node:url');
const { Platform } = require('react-native');
const PhoneFormData = require('react-native/Libraries/Network/FormData').default;

const isFile = uri => /^(file:)?\//.test(uri);
const pathOf = uri => (uri.startsWith('file:') ? fileURLToPath(uri) : uri);

// A phone's fetch also reads its files, and rejects if one is missing.
const { fetch } = global;
global.fetch = async (url, options) =>
  isFile(String(url)) ? new Response(fs.readFileSync(pathOf(url))) : fetch(url, options);

const lacksFile = body =>
  body instanceof PhoneFormData && body.getParts().some(({ uri }) => !fs.existsSync(pathOf(uri)));

function toWire(body) {
  if (!(body instanceof PhoneFormData)) return body;
  const form = new FormData();
  for (const { fieldName, uri, name, type } of body.getParts())
    form.append(fieldName, new Blob([fs.readFileSync(pathOf(uri))], { type }), name);
  return form;
}

const underWay = new Map();

/** The path and query of each request that the app has made in this test. */
exports.requested = [];
beforeEach(() => void exports.requested.splice(0));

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
    exports.requested.push(this.path);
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
    // iOS drops such a request without a word (RCTNetworking.mm). Android fails it as if there were no network.
    if (Platform.OS === 'ios' && lacksFile(body)) return;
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
      Object.assign(this, { responseText: '', status: this.answer.status, readyState: 3 });
      for await (const text of this.answer.body?.pipeThrough(new TextDecoderStream()) ?? []) {
        this.responseText += text;
        this.onreadystatechange?.();
      }
    } catch {
      this.status = 0;
    }
    this.readyState = 4;
    this.onreadystatechange?.();
    this.dispatchEvent(new Event('readystatechange'));
  }
}

// superagent keeps the `window` that it finds when it loads. Test code goes on using Node's own FormData.
global.XMLHttpRequest = Request;
const { window } = global;
global.window = { XMLHttpRequest: Request, FormData: PhoneFormData };
require('superagent');
global.window = window;
