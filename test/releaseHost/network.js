/** What a release is built to call. The phone sends it to the backend of the test instead. */
export const API_URL = "https://briefing.test";

/** React Native's `Networking` module, which reports each request in three events. */
export function networking(phone, app) {
  async function request(id, url) {
    phone.requests.push(url);
    try {
      if (!phone.isOnline || !url.startsWith(`${API_URL}/`)) throw new Error("No connection");
      const response = await fetch(url.replace(API_URL, phone.backendUrl));
      const text = await response.text();
      const headers = { "Content-Type": response.headers.get("Content-Type") };
      app.soon(() => {
        app.emit("didReceiveNetworkResponse", [id, response.status, headers, url]);
        app.emit("didReceiveNetworkData", [id, text]);
        app.emit("didCompleteNetworkResponse", [id, null, false]);
      });
    } catch (error) {
      app.soon(() => app.emit("didCompleteNetworkResponse", [id, error.message, false]));
    }
  }

  const start = (id, url) => app.underWay.push(request(id, url));
  if (phone.platform === "android") return { sendRequest: (_method, url, id) => start(id, url) };

  let lastId = 0;
  return {
    sendRequest({ url }, takeId) {
      takeId(++lastId);
      start(lastId, url);
    },
  };
}
