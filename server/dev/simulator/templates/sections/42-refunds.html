<h2>Refunds</h2>
<ul id="deliveries"></ul>
<script>
  pollList("deliveries", "/deliveries", ({ reference, recipient, amount, is_refunded: isRefunded }) => {
    const button = Object.assign(document.createElement("button"), {
      textContent: isRefunded ? "Send the webhook again" : "Refund",
      onclick: () => sendJson("POST", "/refunds", { reference }),
    });
    return [button, `${amount} TJS to ${recipient}`];
  });
</script>
