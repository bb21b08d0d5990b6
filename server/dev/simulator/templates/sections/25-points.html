<h2>Points</h2>
<form onsubmit="event.preventDefault(); sendJson('POST', `/subscribers/${encodeURIComponent(msisdn.value)}/points`, { points: Number(points.value) })">
  <input name="msisdn" value="90 123 4567" aria-label="Number" size="12" required />
  <input name="points" type="number" value="500" min="1" max="1000000" aria-label="Points" required />
  <button>Credit points</button>
</form>
