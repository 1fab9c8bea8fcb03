def look_up_term(client, term, direction="eu-es"):
    return client.get("/dictionary", query_string={"dir": direction, "q": term})
