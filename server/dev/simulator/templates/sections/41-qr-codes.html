<h2>QR codes</h2>
<ul id="qr-codes"></ul>
<script>
  fetch("/qr-codes")
    .then((response) => response.json())
    .then((samples) => {
      for (const [name, sample] of Object.entries(samples)) {
        const link = Object.assign(document.createElement("a"), { href: sample.image, download: `${name}.png` });
        link.append(Object.assign(new Image(), { src: sample.image, alt: `${name} code` }));
        const row = document.createElement("li");
        row.append(name, Object.assign(document.createElement("small"), { textContent: "Click to save it for From photo" }), link);
        document.getElementById("qr-codes").append(row);
      }
    });
</script>
