def get_error(response):
    return response.status_code, response.json()["code"]


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
