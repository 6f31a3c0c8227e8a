-- Every run of three characters, and the shorter runs at the end. Unlike pg_trgm, this covers all
-- scripts in any locale, and a prefix query lets the index find one or two characters too.
-- The high cost keeps the planner from ever calling it row by row instead of using the index.
CREATE FUNCTION search_grams(search_text text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
DECLARE
  characters text[] := string_to_array(search_text, NULL);
BEGIN
  RETURN array_to_tsvector(ARRAY(
    SELECT a || coalesce(b, '') || coalesce(c, '')
    FROM unnest(characters, characters[2:], characters[3:]) AS run (a, b, c)
  ));
END
$$;
