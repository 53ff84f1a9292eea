alter table charts add readings float8[], add pounds integer[];
update charts set readings = array(select (r->>'reading')::float8 from json_array_elements(rows) r), pounds = array(select (r->>'lbs')::int from json_array_elements(rows) r);
alter table charts drop rows;
