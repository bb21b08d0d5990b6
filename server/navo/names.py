def mask_name(full_name: str | None) -> str | None:
    """Shorten "Farid Rahimov" to "F. Rahimov". A single word keeps its first two letters."""
    words = (full_name or "").split()
    if not words:
        return None
    if len(words) == 1:
        return f"{words[0][:2]}•••"
    return f"{words[0][0]}. {words[-1]}"
