from django.db import migrations

CREATE_TRIGGER = """
CREATE FUNCTION refuse_ledger_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    OLD.description := '';
    IF NEW IS DISTINCT FROM OLD THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = 'An update of a credit transaction may only clear its description';
    END IF;
    RETURN NEW;
END
$$;
CREATE TRIGGER append_only BEFORE UPDATE ON credits_credittransaction
    FOR EACH ROW EXECUTE FUNCTION refuse_ledger_update();
"""


class Migration(migrations.Migration):
    dependencies = [("credits", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_TRIGGER, "DROP FUNCTION refuse_ledger_update CASCADE")]
