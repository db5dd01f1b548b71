from django.urls import include, path

urlpatterns = [
    path("", include(f"{app_name}.urls"))
    for app_name in ("common", "accounts", "credits", "billing", "cast", "books")
]

handler400 = "common.error_responses.handle_bad_request"
handler404 = "common.error_responses.handle_not_found"
handler500 = "common.error_responses.handle_server_error"
