<h2>Support chat</h2>
<label><input id="manual-mode" type="checkbox" /> I reply by hand (pauses automatic replies)</label>
<ul id="threads"></ul>
<template id="thread">
  <li>
    <small></small>
    <div></div>
    <form>
      <input name="text" aria-label="Reply" autocomplete="off" />
      <input name="file" type="file" accept="image/*" aria-label="Photo" />
      <button>Send</button>
      <output></output>
    </form>
  </li>
</template>
<script>
  const manualMode = document.getElementById("manual-mode");
  const sendManualMode = () => sendJson("PUT", "/support/manual-mode", { isOn: manualMode.checked });
  manualMode.onchange = sendManualMode;

  function renderMessage(message) {
    const paragraph = document.createElement("p");
    const payment = message.transaction && `[${message.transaction.counterparty} ${message.transaction.total}]`;
    paragraph.textContent = [`${message.from}:`, message.text, payment].filter(Boolean).join(" ");
    if (message.imageUrl) {
      paragraph.append(Object.assign(new Image(120), { src: `/support${message.imageUrl}`, alt: "Photo" }));
    }
    return paragraph;
  }

  function createThreadRow(thread) {
    const row = document.getElementById("thread").content.firstElementChild.cloneNode(true);
    const form = row.querySelector("form");
    row.id = thread.id;
    row.querySelector("small").textContent = thread.msisdn;
    form.oninput = () => {
      manualMode.checked = true;
      sendJson("POST", `/support/threads/${thread.id}/typing`);
    };
    form.onsubmit = async (event) => {
      event.preventDefault();
      const response = await fetch(`/support/threads/${thread.id}/replies`, { method: "POST", body: new FormData(form) });
      if (response.ok) form.reset();
      row.querySelector("output").textContent = response.ok ? "Sent" : (await response.json()).message;
    };
    return document.getElementById("threads").appendChild(row);
  }

  setInterval(async () => {
    if (manualMode.checked) sendManualMode();
    for (const thread of await (await fetch("/support/threads")).json()) {
      const row = document.getElementById(thread.id) ?? createThreadRow(thread);
      const lastId = thread.messages.at(-1).id;
      if (row.dataset.lastId !== lastId) row.querySelector("div").replaceChildren(...thread.messages.map(renderMessage));
      row.dataset.lastId = lastId;
    }
  }, 1500);
</script>
