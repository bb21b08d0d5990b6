<h2>SMS</h2>
<ul id="sms"></ul>
<script>
  pollList("sms", "/sms", (sms) => [sms.text, `${sms.msisdn} · ${new Date(sms.sentAt).toLocaleTimeString()}`]);
</script>
