<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Navo simulator</title>
    <style>
      body { margin: 0; background: #eef3fa; color: #0d1b2a; font: 15px/1.4 system-ui, sans-serif; }
      h1 { margin: 0; padding: 20px 24px; background: #0d1b2a; color: #fff; font-size: 20px; }
      h2 { margin: 0 0 12px; font-size: 17px; }
      main { display: grid; grid-template-columns: repeat(auto-fill, minmax(360px, 1fr)); gap: 16px; padding: 24px; }
      section { max-height: 480px; overflow: auto; padding: 16px; border-radius: 14px; background: #fff; }
      ul { margin: 0; padding: 0; list-style: none; }
      li { padding: 8px 0; border-top: 1px solid #dde6f1; overflow-wrap: anywhere; }
      small { display: block; color: #566879; }
      input, select, button, textarea { padding: 6px 10px; border: 1px solid #dde6f1; border-radius: 8px; font: inherit; }
      button { border: 0; background: #f5a623; font-weight: 600; cursor: pointer; }
    </style>
    <script>
      function sendJson(method, path, body) {
        const headers = { "Content-Type": "application/json" };
        return fetch(path, { method, headers, body: JSON.stringify(body ?? {}) });
      }

      /** Keeps a list current. `describeItem` returns its text and caption. */
      function pollList(listId, path, describeItem) {
        let renderedJson;
        async function refreshList() {
          const json = await (await fetch(path)).text();
          if (json === renderedJson) return;
          renderedJson = json;
          const rows = JSON.parse(json).slice(0, 20).map((item) => {
            const [text, caption] = describeItem(item);
            const row = document.createElement("li");
            row.append(text, Object.assign(document.createElement("small"), { textContent: caption }));
            return row;
          });
          document.getElementById(listId).replaceChildren(...rows);
        }
        refreshList();
        setInterval(refreshList, 1000);
      }
    </script>
  </head>
  <body>
    <h1>Navo simulator</h1>
    <main>
      {% for name in section_templates %}
      <section>{% include name %}</section>
      {% endfor %}
    </main>
  </body>
</html>
